export { TabNavigator as default } from '../../../src/components/shell/TabNavigator';
