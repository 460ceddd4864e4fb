export { PhotoActionsScreen as default } from '@/screens/photos/PhotoActionsScreen';
