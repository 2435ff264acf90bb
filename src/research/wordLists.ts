// English words that say little or nothing about the subject of a question.

/** Function words and conversational filler. They are neither indexed nor searched. */
export const STOP_WORDS = `
  a about actually again all also although am among an and another any anybody anyone anything
  anyway apparently are arent around as at basically be because been being between both btw but by
  can cannot cant cheers could couldnt curious did didnt do does doesnt doing done dont each either
  else etc even ever every exactly for from had has have having he hello her here hers hey hi him
  himself his honestly how however i id if im in into is isnt it its itself ive just literally may
  maybe me might mine must my myself neither nor not of off on once one only onto or other others
  our ours out own per perhaps please pls plz quite rather really several shall she should shouldnt
  so some somebody someone something sorry still such than thank thanks that thats the their them
  themselves then there therefore theres these they this those though through thus to too toward
  towards uh um up upon us versus very via vs was wasnt we were what whats when where whereas
  whether which while whilst who whom whose why will with wonder wondered wondering wont would
  wouldnt yeah yes yet you your youre yours yourself
`;

/**
 * Everyday words. They are rare in papers, so frequency alone would take them for the subject of a
 * question. A sentence need not contain them, nor "dive", which every question implies.
 */
export const GENERAL_WORDS = `
  able above acceptable accidentally according across act actual advice advisable advise affect
  after afterwards ago ahead allow almost along already always amount answer anymore apart appear
  apply approach appropriate arrive article ask assume attempt automatically avoid away back bad
  basic become before begin behind believe below benefit besides best better big bigger bit body
  bother bring brought came carry case catch cause certain chance change check choose claim clear
  come common compare completely concern consider constantly correctly count data day deal decide
  define definitely definition depend describe develop difference different difficult dive meant down drop
  during early easily easy effect end enough especially essential eventually everybody everyone
  everything evidence exact example exist expect experience expert explain extra fact far fast
  faster fastest feel felt few find fine first follow found frequently fully further gave general
  get getting give given go goes going gone good got great guess guideline guy handle happen hard
  help helpful high higher hit hold home idea ideal immediately important improve include increase
  indicate influence information inside instantly instead involve issue keep kept kick kind knew
  know known large last late later lead learn least leave less let level like likely link list
  literature little long longer look lot low lower made main make manner many matter mean meaning
  mention method mistake more most mostly move much near nearly necessary need never new next no
  normal normally nothing now number obvious obviously occur often ok okay option outside over
  overview paper part particular patient people person place point possible possibly prefer pretty
  probably problem produce proof proper properly prove proven provide purpose put question quick
  quicker quickly raise real reason recognise recognize recommend recommendation reduce relate
  relationship remember require research result right role roughly rule safe safely safer safest
  said same say science scientific see seem seen sensible set short show simple simply since
  situation slightly slow slowly small sometimes soon sort special specific spot stand start stay
  step straight study stuff suddenly suffer suggest suitable suppose sure take taken tell tend term
  thing think time told took totally trigger trouble true try turn typical typically under
  understand unless until use used useful usual usually various wait want way well went whole wise
  within without work worry worth wrong
`;
