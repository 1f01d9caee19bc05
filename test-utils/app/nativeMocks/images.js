import { Image } from 'react-native';

// react-native-image-viewing measures each image with this, which jest-expo does not mock.
jest
  .spyOn(Image, 'getSizeWithHeaders')
  .mockImplementation((uri, headers, onSuccess) => onSuccess(1500, 2000));
