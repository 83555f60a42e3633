import { Linking } from 'react-native';
import { dial } from './dial';

test.each([
  ['+44 (0)20 7946 0000', '+442079460000'],
  ['0044 (0)20 7946 0000', '00442079460000'],
  ['(+44) (0)20-7946-0000', '+442079460000'],
  ['(0)20 7946 0000', '02079460000'],
])('%s is dialled as %s', (typed, dialled) => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  dial(typed);
  expect(open).toHaveBeenLastCalledWith(`tel:${dialled}`);
});
