import { Linking, Platform } from 'react-native';
import { navigateTo } from '.';

test("the pin goes to the platform's navigation app, never in exponent form", async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await navigateTo({ lat: 51.48, lon: 1e-7 });
  expect(open).toHaveBeenCalledWith(
    {
      ios: 'maps://?daddr=51.480000,0.000000&dirflg=d',
      android: 'geo:51.480000,0.000000?q=51.480000,0.000000',
    }[Platform.OS],
  );
});
