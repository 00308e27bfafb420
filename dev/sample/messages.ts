import type { Role } from '@santun/domain/access';
import { addMinutes, type TimeOfDay } from '@santun/domain/time';
import { ChannelsService } from '@santun/server/messages/channels.service';
import { MessagesService } from '@santun/server/messages/messages.service';
import type { SampleHome } from './home.ts';

type When = [daysAgo: number, time: TimeOfDay] | { minutesAgo: number };
/** `nth` counts the people in a role from 0, whose login is the printed one. */
type Said = [when: When, role: Role, nth: number, body: string];

// prettier-ignore
const CHANNELS: Record<string, Said[]> = {
  General: [
    [[3, '09:05'], 'management', 0, 'JKM will visit next week for the yearly inspection. Please check that every care plan review is up to date.'],
    [[3, '09:20'], 'nurse', 1, 'Noted. I will go through Ward B today.'],
    [[2, '14:40'], 'admin', 0, 'The lift will be serviced tomorrow from 2 to 4 pm. Afternoon tea will be served on each floor.'],
    [[2, '14:52'], 'caregiver', 2, 'Baik, terima kasih.'],
    [[1, '10:15'], 'caregiver', 1, 'Ada sesiapa nampak cermin mata bingkai coklat? Hilang selepas sarapan.'],
    [[1, '10:31'], 'caregiver', 0, 'Ada di ruang makan, sebelah TV. Saya letak di kaunter jururawat.'],
    [[1, '10:32'], 'caregiver', 1, 'Terima kasih kak!'],
    [[1, '16:10'], 'admin', 0, 'The lift is working again.'],
    [[1, '16:45'], 'nurse', 0, 'The doctor’s round is at 10 tomorrow. Tell me tonight if anyone should be added to the list.'],
    [{ minutesAgo: 34 }, 'caregiver', 2, 'The sling for the Ward B hoist is in the wash. The spare is in the linen room.'],
    [{ minutesAgo: 21 }, 'nurse', 1, 'Thanks. Two people for every hoist transfer, please.'],
  ],
  Handover: [
    [[2, '14:50'], 'nurse', 0, 'Quiet morning. Room 103 ate only half of lunch, please encourage fluids.'],
    [[2, '21:55'], 'nurse', 1, 'Room 103 finished dinner and drank well. Dressings changed in Ward B.'],
    [[1, '06:50'], 'nurse', 2, 'No falls overnight. Room 105 was awake from 2 to 4 and settled after a warm drink.'],
    [[1, '14:48'], 'nurse', 0, 'Physio came this morning. Walking frames are labelled now, please return each to its own bedside.'],
    [[1, '14:55'], 'caregiver', 0, 'Okay. Semua sudah mandi, cadar Wad A sudah ditukar.'],
    [[1, '21:52'], 'nurse', 1, 'Everyone is settled. The oxygen concentrator’s filter was cleaned today.'],
  ],
  'Kitchen and supplies': [
    [[4, '11:10'], 'caregiver', 0, 'Lampin saiz L tinggal sedikit di stor atas.'],
    [[4, '11:42'], 'admin', 0, 'Ordered. Please use a stock request when you take a pack, so that the count stays right.'],
    [[1, '08:30'], 'admin', 0, 'Lunch today is bubur ayam, with steamed fish for the soft diets.'],
  ],
};

/** What follows the last message from a printed login is left unread. */
export async function addMessages(home: SampleHome): Promise<void> {
  const channels = home.app.get(ChannelsService);
  const messages = home.app.get(MessagesService);
  const { now } = home.scope;

  for (const [name, conversation] of Object.entries(CHANNELS)) {
    const admin = await home.as(home.first('admin'), now);
    const { id } =
      (await channels.list(admin)).find(channel => channel.name === name) ??
      (await channels.create(admin, { name }));
    for (const [when, role, nth, body] of conversation) {
      const sender = await home.as(
        home.everyone(role)[nth] ?? home.first(role),
        'minutesAgo' in when
          ? addMinutes(now, -when.minutesAgo)
          : home.at(...when),
      );
      await messages.send(sender, { channelId: id, body });
    }
    const readSeq = conversation.findLastIndex(([, , nth]) => nth === 0) + 1;
    for (const person of home.staff)
      await channels.markRead(await home.as(person, now), id, readSeq);
  }
}
