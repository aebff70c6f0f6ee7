export { openChannel, type Channel, type ChannelOptions, type ChannelStatus } from './channel';
