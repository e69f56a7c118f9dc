export { AddScreen as default } from '../../src/components/form/FormScreens';
