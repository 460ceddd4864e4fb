export { ViewerScreen as default } from '@/screens/photos/ViewerScreen';
