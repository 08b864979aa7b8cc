export { ChannelScreen as default } from '../../src/channels/ChannelScreen';
