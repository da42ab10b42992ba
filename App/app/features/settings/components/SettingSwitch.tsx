import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import SwitchRow from '@app/components/SwitchRow';
import type { IconName } from '@app/theme/icons';

import { selectSettings, settingsChanged } from '../slice';

type Props = {
  setting: 'autoPlay' | 'titlesOnTags' | 'analyticsOn';
  icon: IconName;
  label: string;
  detail?: string;
};

function SettingSwitch({ setting, ...row }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <SwitchRow
      {...row}
      value={settings[setting]}
      onChange={value => dispatch(settingsChanged({ [setting]: value }))}
    />
  );
}

export default SettingSwitch;
