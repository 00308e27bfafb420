import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  IconDisc,
  ListRow,
  RowGroup,
  ScrollBody,
  Section,
  StatusPill,
} from '../../components/index.ts';
import { ShortcutsContext } from '../../navigation/routes.ts';
import { TabScreen } from '../../navigation/TabScreen.tsx';
import { useCan, useMember } from '../../redux/hooks.ts';

const CARER_GROUPS = ['care', 'work', 'centre', 'account'] as const;
const OFFICE_GROUPS = ['centre', 'care', 'work', 'account'] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, centre } = useMember();
  const { menu } = use(ShortcutsContext);
  const groups = useCan('care.record') ? CARER_GROUPS : OFFICE_GROUPS;
  return (
    <TabScreen title={t('common.tabs.More')}>
      <ScrollBody>
        <Card>
          <ListRow
            leading={<Avatar name={user.full_name} size={60} />}
            title={user.full_name}
            detail={user.email}
          >
            <StatusPill label={t(`common.roles.${centre.role}`)} />
          </ListRow>
        </Card>
        {groups.map(group => (
          <Section key={group} title={t(`common.menu.${group}`)}>
            <RowGroup>
              {menu
                .filter(entry => entry.group === group)
                .map(({ label, glyph, open }) => (
                  <ListRow
                    key={label}
                    leading={<IconDisc glyph={glyph} />}
                    title={t(label)}
                    onPress={open}
                  />
                ))}
            </RowGroup>
          </Section>
        ))}
      </ScrollBody>
    </TabScreen>
  );
}
