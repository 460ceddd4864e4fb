export { CameraScreen as default } from '@/screens/photos/CameraScreen';
