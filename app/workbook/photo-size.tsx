export { PhotoSizeScreen as default } from '@/screens/photos/PhotoSizeScreen';
