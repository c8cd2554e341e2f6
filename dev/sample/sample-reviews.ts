import type { ReviewFields } from '@/domain/review';

import type { SampleFilmId } from './sample-films';

interface SampleReview extends ReviewFields {
  filmId: SampleFilmId;
  editedHoursAgo: number;
}

/** By id, most recently edited first. */
export const SAMPLE_REVIEWS: Record<string, SampleReview> = {
  'rehearsing-goodbye': {
    title: 'Rehearsing the goodbye',
    filmId: 'in-the-mood-for-love',
    status: 'draft',
    tags: ['structure', 'colour', 'longing'],
    editedHoursAgo: 2,
    body: `Most love stories ask whether two people will get together. This one asks how long they can go on **pretending to be two other people** who already have.

## Narrative structure

Mrs Chan and Mr Chow want to know how their spouses’ affair began, so they act it out. She orders what his wife would order. He tries the line that her husband might have used. Wong never warns us when a rehearsal has started, and more than once we are moved by a scene before we learn that it was only practice. By the time they rehearse their own parting, the trick has turned on them: the words are made up and the tears are not.

The spouses are kept out of sight, a voice in a doorway or the back of a head. That is more than tact. With no faces to blame, we have only these two to look at, and the same few places to find them in.

> Nothing happens twice, but everything is repeated.

## Colour

Red is rationed at first: a lampshade, a flower on a dress. Then he takes a hotel room to write in, and the corridor is hung with it from end to end. The curtains stir although there seems to be no window. The building is blushing on their behalf.

Still to work out:

- why the slow motion belongs to errands and never to declarations
- whether Cambodia is an ending or a footnote
- how to describe the waltz without the word *haunting*`,
  },
  'same-day-again': {
    title: 'The same day, never twice',
    filmId: 'perfect-days',
    status: 'finished',
    tags: ['routine', 'performance'],
    editedHoursAgo: 27,
    body: `Hirayama wakes to the sound of a neighbour’s broom. He folds his bedding, mists his seedlings, buys a can of coffee and chooses a cassette. Wenders shows all of it, and then has the nerve to show it again.

## Narrative structure

The first day is a lesson in how to watch the others. Once we know the order of things, the film can leave steps out, and the smallest change arrives with the force of a plot twist. A scrap of paper tucked behind a basin becomes a correspondence. A colleague’s resignation is a catastrophe. When his niece appears on the steps, we worry first about where he will sleep.

It would be easy to take this for an advertisement for the simple life, and for an hour I did. The toilets are suspiciously beautiful, and nobody ever leaves them in a truly bad state. Then his sister steps out of a chauffeured car, asks one question about his job and mentions their father. We are told nothing more. It is enough to turn the routine from a gift into **something he built**, plank by plank, over a hole.

## Sound

The songs are old and famous, and in another film they would be a lazy way to borrow feeling. Here they have a source and a cost. They play only as long as the journey lasts, on tapes that he could sell for a month’s wages and will not. When somebody else in the van likes one, he looks as exposed as if they had read his diary. For a man who barely speaks, choosing the morning’s cassette is the nearest thing to saying how he is.

## The face

Kōji Yakusho has very few lines, and plays the part mostly by paying attention. He looks at a tree the way other actors look at a co-star. So the last shot, which simply stays on him as he drives, feels like the first time that he has been looked at in return. He smiles, the smile gives way, he gets it back. It is not happiness or grief but the *work* of keeping one ahead of the other, and he will be up tomorrow to do it again.`,
  },
  'one-way-glass': {
    title: 'A love story through one-way glass',
    filmId: 'paris-texas',
    status: 'finished',
    tags: ['colour', 'dialogue', 'road movie'],
    editedHoursAgo: 220,
    body: `A film that opens on a man who will not speak has made a promise. Sooner or later he is going to talk, and it had better be worth the wait.

## Narrative structure

Travis is put back together in the order that a child learns things. He walks, then eats, then speaks, then studies how a father ought to dress. Each stage has less room than the last: the desert, a house above an airport, the cab of a pickup and finally a booth hardly wider than his chair. The smaller the space, the more he is able to say in it.

What he says is a story about “these people”, told in the third person with his back turned. The staging is the confession. He has understood that looking at Jane was the way he hurt her, so the one decent thing he can do is **give up the view**. Wenders stays on her face while she slowly recognises her own life.

Then she answers, and the film is generous enough to give her a speech of her own. He has to turn the lamp on his face before she can see him, and when he does she vanishes from his side of the glass. Only one of them can be visible at a time. I do not know a plainer picture of a marriage.

## The home movie

Halfway through, the family sits down to watch a reel of Super 8 from a day at the coast. It is our first sight of Jane, and it is a trap, because home movies only ever record the good afternoons. Travis can hardly look. The boy watches the fish tank, then the screen, then his father, and works out from that face what he has not been told. By bedtime he has two men to call Dad.

The reel matters because it is all the evidence we get. For the next hour we want these people back together on the strength of a few minutes of sunlight. When the real history arrives, with its drink and its jealousy, we find that we have been doing what Travis did: loving a picture, and expecting a person to live in it.

## Colour

Robby Müller lets the lights be the colour they are. Fluorescent tubes stay green, sunsets stay red, and the two meet over car parks like a bruise. Red passes through the family as if it were inherited: his cap, the boy’s shirt, her car. You could follow the plot with the sound off by watching who wears it.

At the end mother and son are both in green, high up in a hotel room, and Travis stands below in the same sour light. For once everyone matches. He takes that as his cue to leave, and the film is honest enough to let it look like both a sacrifice and a habit.`,
  },
  'city-off-balance': {
    title: 'A city off its hinges',
    filmId: 'the-third-man',
    status: 'draft',
    tags: ['noir', 'lighting'],
    editedHoursAgo: 290,
    body: `Holly Martins writes cheap westerns, and he arrives in Vienna believing that he is in one. There is a dead friend, a crooked sheriff and a girl. He is wrong about all three, and the pleasure of the film is watching a whole city decline to correct him.

## The tilt

Everyone remembers the slanted frames. What I had forgotten is how much German goes untranslated. We are left as stranded as Holly, nodding along while a porter says something that will get him killed. The camera leans for the same reason: this is how a place looks when everybody else knows what is going on.

Robert Krasker lights the streets from low down and far away, across wet cobbles, so that shadows arrive well before their owners. One of the largest and most frightening turns out to be selling balloons.

## Harry

He is discussed for an hour and then given away by a cat. A window opens, light falls across a doorway, and he *smiles*, and for a moment we are as glad as Holly is. That gladness is the trap. The film spends the rest of its time showing us the bill for it, and is wise enough to keep the children in the hospital out of shot.

The last walk down the cemetery avenue needs its own section. Reed holds it for so long that hope has time to form, sit down and get cold. **She does not even turn her head.**

Compare with the end of our ferry script, where I have given Ines a speech. Cut the speech?`,
  },
  'looking-back': {
    title: 'Who is looking at whom',
    filmId: 'portrait-of-a-lady-on-fire',
    status: 'finished',
    tags: ['blocking', 'sound', 'longing'],
    editedHoursAgo: 460,
    body: `Marianne has been hired to paint a woman without her knowledge, so for the first part of the film looking is a kind of theft. She takes an ear on one walk and a pair of hands on the next, and assembles them at night. The portrait that results is competent and dead. Héloïse, shown it, asks whether that is really her, and the film begins again.

## Narrative structure

There are two portraits, and Sciamma builds a half of the story round each. The second is made with the sitter’s consent, and the key scene is a simple change of position. Héloïse calls the painter over to stand where she sits, and points out that the view is just as good from here. **The model has been studying the artist all along.** From then on they share the frame as equals.

The Orpheus story, argued over at the kitchen table, hands us the ending in advance. Perhaps he chose to turn. Perhaps she asked him to. When the moment comes we know both readings, and need no speech.

## Colour

A red dress, a green dress, pale walls and the sea. Claire Mathon keeps the light so even that skin seems to give it off. With so little else in the frame, the two women can be read from the far end of a beach.

There is no score, only wood, cloth and breath. We go without music for as long as Héloïse has, so that when an orchestra finally plays we hear it as she does: far too much, all at once, and *about someone*.`,
  },
  'all-the-stairs': {
    title: 'All the way down',
    filmId: 'parasite',
    status: 'finished',
    tags: ['structure', 'blocking'],
    editedHoursAgo: 1900,
    body: `Both families have a wide window, and both gather in front of it as if it were a television. One looks out on a lawn. The other looks up at a gutter. Bong could have stopped there and had an essay, but he wanted a thriller, so he connected the two with stairs.

## Narrative structure

The first hour is a heist in which the loot is employment. It runs so sweetly, each Kim recommending the next, that we forget to ask who is being pushed out. Then the doorbell rings. The film does not so much twist as **discover another floor**, and the people we took for the bottom of the heap find someone beneath them. Their first instinct is to shut the door.

On a second viewing the comedy is full of warnings. The lights that come on above the steps, the boy’s drawing and the housekeeper’s appetite are all planted as jokes about the rich and collected later as facts about the poor.

## Lines

Mr Park likes staff who do not cross the line, and the camera keeps drawing it for him: a seam in the glass, the corner of a wall, the back of a car seat. The Kims are very good at staying on their side. Only smell gets over, because it is the one thing that they cannot rehearse.

The flight home through the rain is the best sequence, and almost nothing in it is said. They go down a hill, down steps, through a tunnel and down again, with the water running ahead of them. Next morning their employer remarks on how nicely it has *cleared the air*.`,
  },
};
