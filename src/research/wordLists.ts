// English words that say little or nothing about the subject of a question.

/** Function words. They are neither indexed nor searched. */
export const STOP_WORDS = `
  a about again all also although am among an and another any anybody anyone anything are arent
  around as at be because been being between both but by can cannot cant could couldnt did didnt do
  does doesnt doing done dont each either else etc even ever every for from had has have having he
  her here hers him himself his how however i id if im in into is isnt it its itself ive just may me
  might mine must my myself neither nor not of off on once one only onto or other others our ours
  out own per please quite rather really several shall she should shouldnt so some somebody someone
  something still such than that thats the their them themselves then there therefore theres these
  they this those though through thus to too toward towards up upon us versus very via vs was wasnt
  we were what whats when where whereas whether which while whilst who whom whose why will with wont
  would wouldnt yet you your youre yours yourself
`;

/**
 * Everyday words. They are rare in papers, so frequency alone would take them for the subject of a
 * question. They affect only the order of sentences.
 */
export const GENERAL_WORDS = `
  able above acceptable across actually advice advisable advise affect after afterwards ago ahead
  allow almost along already always amount answer anyway apart appear apply appropriate arrive ask
  avoid away back bad basic become before begin behind below benefit best better big bigger bit body
  bring brought came carry case certain chance change check choose come common compare concern
  consider correctly count day deal decide define definition describe difference different
  difficult down drop during early easily easy effect end enough especially exactly example exist
  expect experience explain fact far fast faster fastest feel felt few find fine first follow found
  frequently gave general get getting give given go goes going gone good got great guess guideline
  handle happen hard help helpful high higher idea ideal important improve include increase indicate
  information inside instead involve issue keep kept kind know known large last late later lead
  learn least leave less let level like likely little long longer look lot low lower made main make
  many matter mean meaning method more most move much near nearly necessary need never new next no
  normal normally now number occur often ok okay option outside over overview part patient people person
  possible prefer probably problem proper properly put question quick quicker quickly raise reason
  recognise recognize recommend recommendation reduce require right rule safe safely safer safest
  said same say see seem seen serious set short show since slow slowly small sometimes soon sort
  spot stand start stay step straight suitable suppose sure take taken tell tend term thing think
  time took true try turn typical typically under understand until use used useful usual usually
  wait want way well went within without work worry worth wrong
`;
