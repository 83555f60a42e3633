import { OperatorScreen } from './OperatorScreen';
import { ProviderFileScreen } from './ProviderFileScreen';

export const operatorScreens = {
  Operator: { screen: OperatorScreen, linking: 'operator' },
  ProviderFile: { screen: ProviderFileScreen, linking: 'operator/providers/:userId' },
};
