import { cardMoves } from './card';
import { choreMoves } from './chores';
import { familyMoves } from './family';
import { mistakes } from './mistakes';
import { moneyMoves } from './money';
import { paydayMoves } from './payday';
import { spendMoves } from './spend';

export const MOVES = {
  ...choreMoves,
  ...paydayMoves,
  ...moneyMoves,
  ...spendMoves,
  ...cardMoves,
  ...familyMoves,
  ...mistakes,
};
