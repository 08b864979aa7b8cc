// Tests keep off the ports of `npm run dev`, so that both can run at once.
process.env.MAGPIE_PORT_OFFSET ??= '10000';
