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
  able above acceptable accidentally across act actual actually advice advisable advise affect after
  afterwards ago ahead allow almost along already always amount answer anymore anyway apart
  apparently appear apply approach appropriate arrive ask assume attempt automatically avoid away
  back bad basic basically become before begin behind believe below benefit besides best better big
  bigger bit body bother bring brought came carry case catch cause certain chance change check
  choose clear come common compare completely concern consider constantly correctly count day deal
  decide define definitely definition depend describe develop difference different difficult down
  drop during early easily easy effect end enough especially essential eventually everybody everyone
  everything exact exactly example exist expect experience explain extra fact far fast faster
  fastest feel felt few find fine first follow found frequently fully further gave general get
  getting give given go goes going gone good got great guess guideline guy handle happen hard help
  helpful high higher hit hold home idea ideal immediately important improve include increase
  indicate influence information inside instantly instead involve issue keep kept kick kind knew
  know known large last late later lead learn least leave less let level like likely link list
  little long longer look lot low lower made main make manner many matter mean meaning mention
  method mistake more most mostly move much near nearly necessary need never new next no normal
  normally nothing now number obvious obviously occur often ok okay option outside over overview
  part particular patient people perhaps person place point possible possibly prefer pretty probably
  problem produce proper properly provide purpose put question quick quicker quickly raise real
  reason recognise recognize recommend recommendation reduce relate relationship remember require
  result right role roughly rule safe safely safer safest said same say see seem seen sensible set
  short show simple simply since situation slightly slow slowly small sometimes soon sort special
  specific spot stand start stay step straight stuff suddenly suffer suggest suitable suppose sure
  take taken tell tend term thing think time told took totally trigger trouble true try turn typical
  typically under understand unless until use used useful usual usually various wait want way well
  went whole wise within without work worry worth wrong
`;
