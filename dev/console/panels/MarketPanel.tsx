import type { Quote } from '../../../domain/catalogs';
import { formatMoney } from '../../../domain/money';
import { Action } from '../Action';
import { controls } from '../controls';
import { Panel } from '../Panel';
import { usePolled } from '../usePolled';

const { broker } = controls;

const EVENTS: Record<string, (quote: Quote) => Promise<unknown>> = {
  '+10%': ({ symbol, priceCents }) => broker.setPrice(symbol, priceCents * 1.1),
  '−10%': ({ symbol, priceCents }) => broker.setPrice(symbol, priceCents * 0.9),
  Split: ({ symbol }) => broker.split(symbol, 2, 1),
  Dividend: ({ symbol }) => broker.payDividend(symbol, 100),
};

function Listing({ quote }: { quote: Quote }) {
  return (
    <tr>
      <th scope="row" title={quote.name}>
        {quote.symbol}
      </th>
      <td>{formatMoney(quote.priceCents)}</td>
      <td>
        <div className="row">
          {Object.entries(EVENTS).map(([label, happen]) => (
            <Action key={label} run={() => happen(quote)}>
              {label}
            </Action>
          ))}
        </div>
      </td>
    </tr>
  );
}

export default function MarketPanel() {
  const board = usePolled(() => broker.board());
  const open = board?.opensAt === null;
  const inFull = board?.fillPercent === 100;
  return (
    <Panel
      title="Market"
      hint="A split is two for one, and a dividend is $1.00 a share."
    >
      {board && (
        <>
          <p>
            The market is <b>{open ? 'open' : 'closed'}</b>. Orders fill{' '}
            <b>{board.fillPercent}%</b>.
          </p>
          <div className="row">
            <Action
              run={() => (open ? broker.closeMarket() : broker.openMarket())}
            >
              {open ? 'Close the market' : 'Open the market'}
            </Action>
            <Action run={() => broker.setFillPercent(inFull ? 50 : 100)}>
              {inFull ? 'Fill half of each order' : 'Fill orders in full'}
            </Action>
          </div>
          <table>
            <tbody>
              {board.quotes.map(quote => (
                <Listing key={quote.symbol} quote={quote} />
              ))}
            </tbody>
          </table>
        </>
      )}
    </Panel>
  );
}
