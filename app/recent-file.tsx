export { RecentFileMenuScreen as default } from '@/screens/RecentFileMenuScreen';
