import { wordSet } from '../../utils/wordTables.js';

/** Words that are no part of a name, even with a capital, folded as `foldText` folds them. */
export const FUNCTION_WORDS = wordSet(`a about above according across after against all almost along
  already also although always am among an and another any are around as at be because been before
  behind being below beneath beside besides between beyond both but by can could despite did do
  does during each earlier early either even every few first for former from had has have he her
  here hers him his how however i if in inside instead into is it its itself just last late later
  like little longer many may meanwhile might more most much near nearby neither never next no none nor
  not nothing now of off on once one only onto or other others our out outside over own perhaps
  several she should since so some soon still such than that the their them then there these they
  this those though through throughout to today together too toward under unlike until up upon
  very was we were what whatever when where whether which while who whoever whom whose why will
  with within without would yet you`);

/** How a claim speaks of its sources and its subject, which the sources need not repeat. */
export const FRAMING_WORDS = wordSet(`nomination nominations nominated national register historic
  places record records file form page pages source sources author says said calls called names
  describes notes lists listed listing gives cites cited reports states credits judges place building
  house library congress united american`);
