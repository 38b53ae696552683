import type { ReactElement } from 'react';
import { useDevice } from '../../device';
import { uploadStrings } from '../../strings/uploads';
import { Notice } from '../common';

export function PhotoPermissionHint(): ReactElement {
  const { permissions } = useDevice();
  return (
    <Notice
      icon="images-outline"
      message={uploadStrings.photosDenied}
      action={{ label: uploadStrings.settings, onPress: () => permissions.openSettings() }}
    />
  );
}
