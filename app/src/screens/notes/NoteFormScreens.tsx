import { useNavigation } from '@react-navigation/native';
import { can } from '@santun/domain/access';
import { differingFrom } from '@santun/domain/amendments';
import {
  correctedNoteSchema,
  NOTE_TYPES,
  NOTES,
  noteSchema,
  permissionToWrite,
  type Note,
  type NoteContent,
  type NoteType,
} from '@santun/domain/notes';
import type { Resident } from '@santun/domain/residents';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNoteQuery } from '../../api/notes.ts';
import {
  Card,
  ChoiceField,
  FormScreen,
  Loaded,
  optionsOf,
  SwitchField,
  TextField,
  toast,
  useForm,
  type Form,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { rejectedWrite, useQueueWrite } from '../../offline/queue.ts';
import { useMember } from '../../redux/hooks.ts';
import { ReasonCard } from '../amendments/ReasonCard.tsx';
import { ofResident, recordIn } from '../amendments/recordIn.ts';
import { StandingVersion } from '../amendments/StandingVersion.tsx';
import { useAmend } from '../amendments/useAmend.ts';
import { ForResident } from '../residents/ForResident.tsx';
import { ResidentIdentity } from '../residents/ResidentIdentity.tsx';
import { describeNote } from './describeNote.ts';
import { useNotes } from './useNotes.ts';

const BODY_HEIGHT = 180;

type Draft = NoteContent & { reason: string };

interface FormProps {
  resident: Resident;
  /** The id of a rejected write to start from. */
  fix?: string;
}

function useWritableTypes(): NoteType[] {
  const { role } = useMember().centre;
  return NOTE_TYPES.filter(type => can(role, permissionToWrite(type)));
}

/** The type that a form opens with: the one wanted, if this role may write it. */
function useFirstType(wanted: NoteType | undefined): NoteType {
  return useWritableTypes().find(type => type === wanted) ?? 'clinical';
}

function NoteForm({
  form,
  title,
  resident,
  notice,
  children,
}: {
  form: Form<Draft>;
  title: string;
  resident: Resident;
  notice?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const types = useWritableTypes();
  return (
    <FormScreen form={form} title={title}>
      <Card>
        <ResidentIdentity resident={resident} />
        {notice}
      </Card>
      <Card>
        {types.length > 1 && (
          <ChoiceField
            form={form}
            name="type"
            label={t('notes.type')}
            options={optionsOf(types, type => t(`notes.types.${type}`))}
          />
        )}
        <TextField
          form={form}
          name="body"
          label={t('notes.body')}
          placeholder={t(`notes.prompts.${form.watch('type')}`)}
          required
          multiline
          style={{ minHeight: BODY_HEIGHT }}
        />
        <SwitchField
          form={form}
          name="for_handover"
          label={t('notes.forHandover')}
          hint={t('notes.forHandoverHint')}
        />
      </Card>
      {children}
    </FormScreen>
  );
}

function AddNote({
  resident,
  type,
  fix,
}: FormProps & { type?: NoteType }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queueWrite = useQueueWrite();
  const rejected = rejectedWrite<NoteContent>(fix)?.body;
  const draft: Draft = {
    type: useFirstType(rejected?.type ?? type),
    body: rejected?.body ?? '',
    for_handover: rejected?.for_handover ?? false,
    reason: '',
  };
  const form = useForm({
    worksOffline: true,
    schema: noteSchema,
    draft,
    onSubmit: async (note, id) => {
      await queueWrite({
        id,
        kind: 'notes.record',
        topic: 'notes',
        subject: resident.id,
        url: `/residents/${resident.id}/notes`,
        body: note,
        summary: {
          title: t('notes.writes.record', { name: resident.name }),
          detail: describeNote(note),
        },
        fixLink: `notes/new?resident=${resident.id}&fix=${id}`,
        replaces: fix,
      });
      toast(t('notes.saved'));
      navigation.goBack();
    },
  });
  return <NoteForm form={form} title={t('notes.add')} resident={resident} />;
}

function AmendNote({
  resident,
  record,
  fix,
}: FormProps & { record: Note }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amend = useAmend({
    kind: NOTES,
    resident,
    record,
    describe: describeNote,
  });
  const start = rejectedWrite<Draft>(fix)?.body ?? { ...record, reason: '' };
  const form = useForm({
    worksOffline: true,
    schema: differingFrom(NOTES.contentOf(record), correctedNoteSchema),
    draft: {
      ...NOTES.contentOf(start),
      type: useFirstType(start.type),
      reason: start.reason,
    },
    onSubmit: async ({ reason, ...content }, id) => {
      await amend({ id, reason, content, replaces: fix });
      navigation.goBack();
    },
  });
  return (
    <NoteForm
      form={form}
      title={t('notes.amend')}
      resident={resident}
      notice={fix ? <StandingVersion text={describeNote(record)} /> : null}
    >
      <ReasonCard form={form} />
    </NoteForm>
  );
}

export function AddNoteScreen({
  route: { params },
}: RouteProps<'AddNote'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ForResident title={t('notes.add')} residentId={params?.resident}>
      {resident => <AddNote {...params} resident={resident} />}
    </ForResident>
  );
}

export function AmendNoteScreen({
  route,
}: RouteProps<'AmendNote'>): ReactElement {
  const { id, recordId, type, fix } = route.params;
  const title = useTranslation().t('notes.amend');
  const alone = ofResident(useNoteQuery(recordId), id);
  const note = recordIn(useNotes(id, type), recordId, alone);
  return (
    <ForResident title={title} residentId={id}>
      {resident => (
        <Loaded reading={note} screenTitle={title}>
          {record => (
            <AmendNote resident={resident} record={record} fix={fix} />
          )}
        </Loaded>
      )}
    </ForResident>
  );
}
