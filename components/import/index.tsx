import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportPlan} from '../../models/log-list/import-plan';
import {layout} from '../../stylesheets';
import type {ScreenProps} from '../app/routes';
import {ActionButton} from '../ui/ActionButton';
import {EmptyHint} from '../ui/EmptyHint';
import {ErrorNotice} from '../ui/ErrorNotice';
import {Screen} from '../ui/Screen';
import {EarlierImports} from './EarlierImports';
import {ImportSummary} from './ImportSummary';
import {ListReview} from './ListReview';
import {useDraft} from './use-draft';
import {Working} from './Working';

export const ImportScreen = ({navigation}: ScreenProps<'Import'>) => {
  const {t} = useTranslation();
  const {draft, reading, error, choose, change, cancelReading, cancelDraft, forget} = useDraft();
  const [imported, setImported] = useState<{fileName: string; plan: ImportPlan}>();

  if (imported) {
    return <ImportSummary {...imported} onDone={() => navigation.popToTop()} />;
  }
  if (draft && !reading) {
    const onImported = (plan: ImportPlan) => {
      setImported({fileName: draft.fileName, plan});
      forget();
    };
    return (
      <ListReview
        key={draft.id}
        {...{draft, onImported}}
        onChange={change}
        onChoose={choose}
        onCancel={cancelDraft}
      />
    );
  }
  return (
    <Screen>
      <EarlierImports isShown={!reading}>
        {error !== undefined && (
          <View style={layout.block}>
            <ErrorNotice error={error} />
          </View>
        )}
        <EmptyHint title={t('import.intro')} hint={t('import.introHint')}>
          {reading ? (
            <Working
              label={t('import.reading', {file: reading.name})}
              fraction={reading.fraction}
              onCancel={cancelReading}
            />
          ) : (
            <ActionButton
              label={t('import.chooseFile')}
              icon="file-table-outline"
              onPress={choose}
            />
          )}
        </EmptyHint>
      </EarlierImports>
    </Screen>
  );
};
