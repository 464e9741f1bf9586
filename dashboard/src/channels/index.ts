export { ChannelsPage } from './channels-page';
