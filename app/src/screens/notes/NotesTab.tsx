import { useNavigation } from '@react-navigation/native';
import {
  NOTE_TYPES,
  NOTES,
  type Note,
  type NoteType,
} from '@santun/domain/notes';
import type { Resident } from '@santun/domain/residents';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  CardList,
  EmptyState,
  FilterPills,
  Footer,
  optionsOf,
  Row,
  StatusPill,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useCan } from '../../redux/hooks.ts';
import type { Tone } from '../../theme/index.ts';
import { PartialListNotice } from '../amendments/PartialListNotice.tsx';
import { RecordMarks, struckStyle } from '../amendments/RecordMarks.tsx';
import { RecordSheet } from '../amendments/RecordSheet.tsx';
import type { Local } from '../amendments/withQueued.ts';
import { describeNote } from './describeNote.ts';
import { useNotes } from './useNotes.ts';

const PREVIEW_LINES = 8;

const TYPE_TONES: Record<NoteType, Tone> = {
  clinical: 'neutral',
  doctor: 'info',
  discharge: 'success',
};

function NoteBody({
  note,
  lines,
}: {
  note: Note;
  lines?: number;
}): ReactElement {
  return (
    <Typography
      numberOfLines={lines}
      ink={note.struck ? 'muted' : 'ink'}
      style={note.struck && struckStyle}
    >
      {note.body}
    </Typography>
  );
}

function NoteCard({
  note,
  onPress,
}: {
  note: Local<Note>;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card onPress={onPress}>
      <Row wrap gap={6}>
        <StatusPill
          tone={TYPE_TONES[note.type]}
          label={t(`notes.types.${note.type}`)}
        />
        {note.for_handover && (
          <StatusPill tone="warning" label={t('notes.forHandover')} />
        )}
        <RecordMarks record={note} />
      </Row>
      <NoteBody note={note} lines={PREVIEW_LINES} />
      <Typography variant="caption" ink="muted">
        {`${note.author_name} · ${format.moment(note.created_at)}`}
      </Typography>
    </Card>
  );
}

export function NotesTab({ resident }: { resident: Resident }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCan('care.record');
  const [type, setType] = useState<NoteType>();
  const [openId, setOpenId] = useState<string>();
  const notes = useNotes(resident.id, type);
  const open = notes.records.find(({ id }) => id === openId);
  return (
    <>
      <CardList
        reading={notes.reading}
        items={notes.records}
        renderItem={note => (
          <NoteCard note={note} onPress={() => setOpenId(note.id)} />
        )}
        header={
          <>
            <FilterPills
              options={[
                { value: undefined, label: t('common.all') },
                ...optionsOf(NOTE_TYPES, name => t(`notes.types.${name}`)),
              ]}
              value={type}
              onChange={setType}
            />
            <PartialListNotice {...notes} />
          </>
        }
        empty={
          <EmptyState
            glyph={NotebookPen}
            title={t(`notes.none.${type ?? 'all'}`)}
            hint={t(`notes.noneHint.${type ?? 'clinical'}`)}
          />
        }
      />
      {canWrite && (
        <Footer>
          <Button
            label={t('notes.add')}
            onPress={() =>
              navigation.navigate('AddNote', { resident: resident.id, type })
            }
          />
        </Footer>
      )}
      {open && (
        <RecordSheet
          kind={NOTES}
          resident={resident}
          record={open}
          describe={describeNote}
          title={t(`notes.titles.${open.type}`)}
          onClose={() => setOpenId(undefined)}
          onAmend={() =>
            navigation.navigate('AmendNote', {
              id: resident.id,
              recordId: open.id,
              type,
            })
          }
        >
          <NoteBody note={open} />
        </RecordSheet>
      )}
    </>
  );
}
