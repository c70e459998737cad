import { customAlphabet } from 'nanoid';
import { sellsAmount, type Brand } from '../../domain/catalogs';
import { cents } from '../../domain/money';
import type {
  GiftCardOrder,
  GiftCardsGateway,
} from '../../functions/src/gateways/giftCards';
import { orderBook, REJECTED, succeeded } from './orderBook';
import type { Outside } from './outside';

const dollars = (count: number) => cents(count * 100);
const fixed = (...counts: number[]) => ({ fixedCents: counts.map(dollars) });
const range = (min: number, max: number) => ({
  minCents: dollars(min),
  maxCents: dollars(max),
});
const brand = (
  id: string,
  name: string,
  category: string,
  amounts: Brand['amounts'],
): Brand => ({ id, name, category, amounts });

const BRANDS = [
  brand('pixel-burrow', 'Pixel Burrow', 'Games', fixed(5, 10, 20, 50)),
  brand('quillfern', 'Quillfern Books', 'Books', range(1, 500)),
  brand('wobbleworks', 'Wobbleworks Toys', 'Toys', range(5, 200)),
  brand('cafe-sprinkle', 'Café Sprinkledoodle', 'Food', fixed(5, 10, 15)),
  brand('moonreel', 'Moonreel Cinemas', 'Movies', fixed(10, 25, 50)),
  brand('humbeetle', 'Humbeetle Music', 'Music', fixed(10, 30)),
  brand('zigzoom', 'Zigzoom Sports', 'Sports', range(10, 250)),
  brand('threadlark', "Threadlark's", 'Clothes', range(5, 100)),
];

const codePart = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ', 4);

function issue({ brandId, amountCents }: GiftCardOrder) {
  const chosen = BRANDS.find(({ id }) => id === brandId);
  return chosen && sellsAmount(chosen, amountCents)
    ? succeeded({ code: [codePart(), codePart(), codePart()].join('-') })
    : REJECTED;
}

export function createGiftCardsStandIn(outside: Outside) {
  const book = orderBook(outside, 'giftCards', issue);
  const gateway: GiftCardsGateway = {
    ...book.gateway,
    brands: async () => BRANDS,
  };
  return { gateway, controls: book.controls };
}
