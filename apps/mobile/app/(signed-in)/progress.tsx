export { ProgressScreen as default } from '../../src/components/progress/ProgressScreen';
