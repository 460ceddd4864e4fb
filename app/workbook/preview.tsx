export { PreviewScreen as default } from '@/screens/photos/PreviewScreen';
