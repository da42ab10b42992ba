import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '@app/components/Card';
import ChoiceRow from '@app/components/ChoiceRow';
import Row from '@app/components/Row';
import { languageName } from '@app/i18n/languageNames';
import { useServices } from '@app/services/context';

type Props = {
  languages: string[];
  current: string;
  onChoose: (lang: string) => void;
};

function PlaceLanguagePicker({
  languages,
  current,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { speaker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function toggle(): void {
    speaker.stop();
    setIsOpen(!isOpen);
  }

  function choose(lang: string): void {
    setIsOpen(false);
    onChoose(lang);
  }

  return (
    <Card>
      <Row
        opens={!isOpen}
        icon="language"
        label={t('settings.language')}
        value={languageName(current)}
        aria-expanded={isOpen}
        onPress={toggle}
      />
      {isOpen &&
        languages.map(lang => (
          <ChoiceRow
            key={lang}
            lang={lang}
            label={languageName(lang)}
            selected={lang === current}
            onPress={() => choose(lang)}
          />
        ))}
    </Card>
  );
}

export default PlaceLanguagePicker;
