import { basisOf } from '@santun/domain/amendments';
import {
  everyoneTold,
  findingsSchema,
  followUpSchema,
  type Telling,
} from '@santun/domain/incidents';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormSheet,
  Notice,
  TextField,
  toast,
  useForm,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { untilNow } from './form/draft.ts';
import { ToldFields } from './form/ToldFields.tsx';
import type { LocalIncident } from './useIncidents.ts';
import { useSubject } from './useSubject.ts';
import { describeEntry } from './wording.ts';

interface Props {
  incident: LocalIncident;
  onClose: () => void;
}

export function FollowUpSheet({ incident, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const subject = useSubject(incident.resident_id);
  const form = useForm({
    worksOffline: true,
    schema: untilNow(followUpSchema),
    draft: { body: '', told: [] as Telling[] },
    onSubmit: async (entry, id) => {
      await subject.add('follow_up', {
        id,
        body: { ...entry, incident_id: incident.id },
        detail: describeEntry(entry, format),
      });
      toast(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('incidents.addFollowUp')}
      subtitle={subject.name}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="body"
        label={t('incidents.whatFollowed')}
        multiline
      />
      <ToldFields form={form} />
    </FormSheet>
  );
}

export function SignOffSheet({ incident, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const subject = useSubject(incident.resident_id);
  // An amendment that arrives behind this sheet has not been read.
  const [basis] = useState(basisOf(incident));
  const isFamilyTold = everyoneTold(incident).some(
    ({ party }) => party === 'family',
  );
  const form = useForm({
    worksOffline: true,
    schema: findingsSchema,
    draft: { body: '' },
    onSubmit: async ({ body }, id) => {
      await subject.add('sign_off', {
        id,
        body: { ...basis, body, incident_id: incident.id },
        detail: body,
      });
      toast(t('incidents.states.signed_off'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('incidents.signOff')}
      subtitle={subject.name}
      submitLabel={t('incidents.signOff')}
      onClose={onClose}
    >
      {!subject.isCentre && !isFamilyTold && (
        <Notice tone="warning" text={t('incidents.familyNotTold')} />
      )}
      <TextField
        form={form}
        name="body"
        label={t('incidents.findings')}
        hint={t('incidents.findingsHint')}
        multiline
      />
    </FormSheet>
  );
}
