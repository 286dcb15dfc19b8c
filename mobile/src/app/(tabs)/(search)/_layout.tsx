export { StackLayout as default } from '../../../navigation/stack-layout';

export const unstable_settings = { anchor: 'index' };
