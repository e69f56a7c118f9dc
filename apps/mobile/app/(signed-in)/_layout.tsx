export { JournalNavigator as default } from '../../src/components/shell/JournalNavigator';

// After a reload or a deep link, Back still leads to the tabs.
export const unstable_settings = { anchor: '(tabs)' };
