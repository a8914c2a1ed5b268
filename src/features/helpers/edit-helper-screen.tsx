import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { Contract } from '@/domain/contract';
import { profileEntry } from '@/domain/entries';
import { useWords } from '@/i18n/use-words';
import { editProfile } from '@/ledger/commands/helpers';
import { contractQuery } from '@/ledger/queries/contracts';
import { Button } from '@/ui/button';
import { FormChoice, FormDate, FormText } from '../shared/form-fields';
import { FormScreen } from '../shared/form-screen';
import { helperHref, open, useHelperParams } from '../shared/routes';
import { useCommand } from '../shared/use-command';
import { useLedgerQuery } from '../shared/use-ledger';
import { slipLanguageField } from '../slip/slip-language';
import { EmploymentActions } from './employment-actions';
import { TermsHistory } from './terms-history';

const schema = profileEntry.extend({ name: z.string().trim().pipe(profileEntry.shape.name) });

function ProfileForm({ contract }: { contract: Contract }) {
  const words = useWords();
  const { t } = words;
  const run = useCommand();
  const { helper } = contract;
  const { id: helperId, name, joinDate, endDate, language } = helper;
  const form = useForm({
    resolver: zodResolver(schema),
    // Archiving and rejoining change the last day under the form, which keeps what was typed.
    values: { name, joinDate, endDate, language },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const typedJoinDate = useWatch({ control, name: 'joinDate' });
  return (
    <FormScreen
      form={form}
      title={t('helper.edit')}
      onSave={(values) => run(editProfile, { ...values, helperId }, { done: t('helper.saved') })}
    >
      <FormText control={control} name="name" label={t('helper.name')} autoCapitalize="words" />
      <FormDate control={control} name="joinDate" label={t('helper.firstDay')} />
      <FormDate
        optional
        control={control}
        name="endDate"
        label={t('helper.lastDay')}
        min={typedJoinDate}
      />
      <FormChoice control={control} name="language" {...slipLanguageField(words)} />
      <Button
        kind="outline"
        label={t('helper.changeTerms')}
        onPress={() => open(helperHref(helperId, 'terms'))}
      />
      <TermsHistory contract={contract} />
      <EmploymentActions helper={helper} />
    </FormScreen>
  );
}

export function EditHelperScreen() {
  const contract = useLedgerQuery(contractQuery(useHelperParams().helperId));
  return contract && <ProfileForm contract={contract} />;
}
