import { cents } from '../../../domain/money';
import { GivingTotals } from '../../../domain/records/giving';
import { through, type Kind } from '../requests/kind';

export const donationKind: Kind = {
  transactionType: 'donation',
  title: name => `Giving to ${name}`,
  wording: (amount, { payload }) => `to give ${amount} to ${payload.name}`,
  provider: through('giving', {
    order: ({ payload, amountCents }) => ({
      charityId: payload.item,
      amountCents,
    }),
    async receive(work, { childId, payload, amountCents }) {
      const { donations = 0, charities = [] } =
        (await work.get(GivingTotals, childId)) ?? {};
      const earlier = charities.find(({ id }) => id === payload.item);
      const totalCents = cents((earlier?.totalCents ?? 0) + amountCents);
      work.put(GivingTotals, {
        id: childId,
        childId,
        donations: donations + 1,
        charities: [
          { id: payload.item, name: payload.name, totalCents },
          ...charities.filter(charity => charity !== earlier),
        ],
      });
      return { filledCents: amountCents };
    },
  }),
};
