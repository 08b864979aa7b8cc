export const servedFrom = window.location.host;
