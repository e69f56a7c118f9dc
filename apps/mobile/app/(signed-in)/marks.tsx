export { MarksScreen as default } from '../../src/components/marks/MarksScreen';
