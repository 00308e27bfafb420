import { allergyStanding, currentVersion } from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../components/index.ts';
import { useCan } from '../../redux/hooks.ts';
import { AllergyResult } from './AllergyResult.tsx';
import { OrderSheet } from './orders/OrderSheet.tsx';
import { useActiveOrders } from './useDoses.ts';

/** Each active order that matches the resident's allergies. Draws nothing when there is none. */
export function AllergyClashes({
  resident,
}: {
  resident: Resident;
}): ReactElement {
  const { t } = useTranslation();
  const mayOrder = useCan('orders.write');
  const [openId, setOpenId] = useState<string>();
  const orders = useActiveOrders(resident.id);
  const open = orders.find(({ id }) => id === openId);
  return (
    <>
      {orders.map(order => {
        const check = allergyStanding(order, resident.allergies);
        return (
          check.outcome === 'warning' && (
            <AllergyResult
              key={order.id}
              check={check}
              drug={currentVersion(order).drug}
            >
              {mayOrder && (
                <Row>
                  <Button
                    compact
                    label={t('medication.allergy.review')}
                    onPress={() => setOpenId(order.id)}
                  />
                </Row>
              )}
            </AllergyResult>
          )
        );
      })}
      {open && (
        <OrderSheet
          resident={resident}
          order={open}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
