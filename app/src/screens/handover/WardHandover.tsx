import { noveltyOf, partsOf, type HandoverKey } from '@santun/domain/handover';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, EmptyState } from '../../components/index.ts';
import { useMember } from '../../redux/hooks.ts';
import { HandoverFooter } from './HandoverFooter.tsx';
import { HandoverNotices } from './HandoverNotices.tsx';
import { PartCard } from './PartCard.tsx';
import { SignaturesCard } from './SignaturesCard.tsx';
import { useHandover } from './useHandovers.ts';

export function WardHandover({
  children,
  ...key
}: HandoverKey & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { id } = useMember().user;
  const reading = useHandover(key);
  const handover = reading.currentData;
  const parts = useMemo(() => (handover ? partsOf(handover) : []), [handover]);
  const novelty = useMemo(
    () => handover && noveltyOf(handover, id),
    [handover, id],
  );
  return (
    <>
      <CardList
        // The notices say how old it is, which may be the held copy's age and not this read's.
        reading={{ ...reading, endpointName: undefined }}
        items={parts}
        header={
          <>
            {children}
            {handover && <HandoverNotices handover={handover} />}
            {handover && <SignaturesCard handover={handover} />}
          </>
        }
        renderItem={part =>
          novelty && <PartCard part={part} novelty={novelty} />
        }
        empty={
          <EmptyState
            glyph={ClipboardCheck}
            title={t('handover.quiet')}
            hint={t('handover.quietHint')}
          />
        }
      />
      {handover && <HandoverFooter handover={handover} />}
    </>
  );
}
