export { CameraScreen as default } from '@/lib/camera/camera-screen';
