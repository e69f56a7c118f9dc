export { CaptureScreen as default } from '../../src/components/capture/CaptureScreen';
