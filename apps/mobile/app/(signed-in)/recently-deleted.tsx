export { RecentlyDeletedScreen as default } from '../../src/components/settings/RecentlyDeletedScreen';
