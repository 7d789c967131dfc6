import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportMode} from '../../models/entities';
import type {ImportPlan} from '../../models/import/plan';
import {layout} from '../../stylesheets';
import type {ScreenProps} from '../app/routes';
import {ActionButton} from '../ui/ActionButton';
import {EmptyHint} from '../ui/EmptyHint';
import {ErrorNotice} from '../ui/ErrorNotice';
import {Notice} from '../ui/Notice';
import {Screen} from '../ui/Screen';
import {EarlierImports} from './EarlierImports';
import {ImportSummary} from './ImportSummary';
import {ListReview} from './ListReview';
import {useDraft} from './use-draft';
import {Working} from './Working';

export const ImportScreen = ({navigation}: ScreenProps<'Import'>) => {
  const {t} = useTranslation();
  const {draft, reading, error, change, ...file} = useDraft();
  const [mode, setMode] = useState<ImportMode>('add');
  const [imported, setImported] = useState<ImportPlan>();
  const [takenBack, setTakenBack] = useState<string>();
  const choose = () => {
    setTakenBack(undefined);
    return file.choose();
  };

  if (draft && imported) {
    return (
      <ImportSummary
        draft={draft}
        plan={imported}
        onChange={change}
        onDone={() => navigation.popToTop()}
      />
    );
  }
  if (draft && !reading) {
    return (
      <ListReview
        key={draft.key}
        {...{draft, mode}}
        onChange={change}
        onModeChange={setMode}
        onChoose={choose}
        onCancel={file.cancelDraft}
        onImported={setImported}
      />
    );
  }
  const onTakenBack = (fileName: string) => {
    file.clearError();
    setTakenBack(fileName);
  };
  return (
    <Screen>
      <EarlierImports isShown={!reading} onTakenBack={onTakenBack}>
        {(error !== undefined || !!takenBack) && (
          <View style={layout.block}>
            <ErrorNotice error={error} />
            <Notice kind="success" text={takenBack && t('takeBack.done', {file: takenBack})} />
          </View>
        )}
        <EmptyHint title={t('import.intro')} hint={t('import.introHint')}>
          {reading ? (
            <Working
              label={t('import.reading', {file: reading.name})}
              fraction={reading.fraction}
              onCancel={file.cancelReading}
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
