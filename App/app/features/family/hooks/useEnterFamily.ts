import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvitationLink } from '@tapeko/data/family/invitationLink';

import { useAppSelector } from '@app/redux/hooks';
import useAction, { type Action } from '@app/hooks/useAction';
import { useServices } from '@app/services/context';

import type { PhoneNameFieldProps } from '../components/PhoneNameField';
import { createPhoneIdentity, enterFamily } from '../membership';
import { selectMembership } from '../slice';

type EnterFamilyForm = {
  nameField: PhoneNameFieldProps;
  action: Action;
  submit(): void;
};

/** The form that joins the invitation's family or, without one, starts a family. */
export default function useEnterFamily(
  onEntered: () => void,
  invitation?: InvitationLink,
): EnterFamilyForm {
  const { t } = useTranslation();
  const { speaker } = useServices();
  const action = useAction();
  const formerName = useAppSelector(selectMembership)?.phoneName;
  const [identity] = useState(createPhoneIdentity);
  const [name, setName] = useState(formerName ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isNameMissing = name.trim() === '';
  const nameError =
    wasSubmitted && isNameMissing ? t('family.name.missing') : null;

  function submit(): void {
    // The field announces its error only when it first appears.
    if (nameError) speaker.announceError(nameError);
    setWasSubmitted(true);
    if (isNameMissing) return;
    void action.run(async dispatch => {
      await dispatch(enterFamily(identity, name.trim(), invitation));
      onEntered();
    });
  }

  return {
    nameField: {
      value: name,
      error: nameError,
      onChangeText: setName,
    },
    action,
    submit,
  };
}
