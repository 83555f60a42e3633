import { OperatorScreen } from './OperatorScreen';

export const operatorScreens = {
  Operator: { screen: OperatorScreen, linking: 'operator' },
};
