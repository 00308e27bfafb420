import { newChannelSchema, type Channel } from '@santun/domain/messages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAddChannelMutation,
  useRenameChannelMutation,
} from '../../api/messages.ts';
import { FormSheet, TextField, useEditForm } from '../../components/index.ts';

/** Renames a channel or, given none, adds one. */
export function ChannelSheet({
  channel,
  onClose,
}: {
  channel?: Channel;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [add] = useAddChannelMutation();
  const [rename] = useRenameChannelMutation();
  const form = useEditForm({
    schema: newChannelSchema,
    record: channel,
    draftOf: record => ({ name: record?.name ?? '' }),
    onSubmit: async ({ name }, id, base) => {
      if (base)
        await rename({ id: base.id, version: base.version, name }).unwrap();
      else await add({ id, name }).unwrap();
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(channel ? 'messages.renameChannel' : 'messages.addChannel')}
      onClose={onClose}
    >
      <TextField
        required
        form={form}
        name="name"
        label={t('messages.channelName')}
        hint={t('messages.channelHint')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
