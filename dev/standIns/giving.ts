import type { Charity } from '../../domain/catalogs';
import type {
  DonationOrder,
  GivingGateway,
} from '../../functions/src/gateways/giving';
import { orderBook, REJECTED, succeeded } from './orderBook';
import type { Outside } from './outside';

const CHARITIES: Charity[] = [
  {
    id: 'whiskerwick',
    name: 'Whiskerwick Rescue',
    category: 'Animals',
    about: 'Finds homes for cats and dogs.',
  },
  {
    id: 'flipperbay',
    name: 'Flipperbay Turtle Care',
    category: 'Animals',
    about: 'Helps hurt sea turtles swim again.',
  },
  {
    id: 'acornfolk',
    name: 'Acornfolk Forests',
    category: 'Nature',
    about: 'Plants trees where forests were lost.',
  },
  {
    id: 'ladlefull',
    name: 'Ladlefull Kitchen',
    category: 'Food',
    about: 'Cooks hot meals for hungry families.',
  },
  {
    id: 'pencilbridge',
    name: 'Pencilbridge Schools',
    category: 'Education',
    about: 'Gives children books and school bags.',
  },
  {
    id: 'bravebutton',
    name: 'Bravebutton Fund',
    category: 'Health',
    about: 'Brings games to children in the hospital.',
  },
];

const donate = ({ charityId }: DonationOrder) =>
  CHARITIES.some(({ id }) => id === charityId) ? succeeded(null) : REJECTED;

export function createGivingStandIn(outside: Outside) {
  const book = orderBook(outside, 'giving', donate);
  const gateway: GivingGateway = {
    ...book.gateway,
    charities: async () => CHARITIES,
  };
  return { gateway, controls: book.controls };
}
