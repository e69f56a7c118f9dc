export { NotebooksScreen as default } from '../../../src/components/notebooks/NotebooksScreen';
