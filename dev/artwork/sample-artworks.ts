import type { Artwork } from './artwork';
import { applyFilmFinish } from './atmosphere';
import * as cityPosters from './posters/city-posters';
import * as landscapePosters from './posters/landscape-posters';
import type { Markup } from './shapes';
import * as coasts from './stills/coasts';
import * as interiors from './stills/interiors';
import * as landscapes from './stills/landscapes';
import * as streets from './stills/streets';

/** By the id of the sample material. */
const STILL_SCENES = {
  'harbour-fog': coasts.drawHarbourFog,
  'water-train': coasts.drawWaterTrain,
  'blue-shore': coasts.drawBlueShore,
  'beach-bonfire': coasts.drawBeachBonfire,
  'red-corridor': interiors.drawRedCorridor,
  'venetian-blinds': interiors.drawVenetianBlinds,
  'spiral-stairwell': interiors.drawSpiralStairwell,
  'brick-tunnel': interiors.drawBrickTunnel,
  'porch-frame': interiors.drawPorchFrame,
  'desert-ridge': landscapes.drawDesertRidge,
  'wheat-field': landscapes.drawWheatField,
  'hilltop-banner': landscapes.drawHilltopBanner,
  'moonlit-forest': landscapes.drawMoonlitForest,
  'canopy-light': landscapes.drawCanopyLight,
  'lantern-orchard': landscapes.drawLanternOrchard,
  'neon-alley': streets.drawNeonAlley,
  'night-market': streets.drawNightMarket,
  'green-forecourt': streets.drawGreenForecourt,
  'hotel-facade': streets.drawHotelFacade,
  'orange-haze': streets.drawOrangeHaze,
};

/** By the id of the sample film. */
const POSTER_SCENES = {
  'in-the-mood-for-love': cityPosters.drawInTheMoodForLovePoster,
  'chungking-express': cityPosters.drawChungkingExpressPoster,
  'the-third-man': cityPosters.drawTheThirdManPoster,
  amelie: cityPosters.drawAmeliePoster,
  'blade-runner': cityPosters.drawBladeRunnerPoster,
  parasite: cityPosters.drawParasitePoster,
  'past-lives': cityPosters.drawPastLivesPoster,
  'the-red-shoes': cityPosters.drawTheRedShoesPoster,
  'perfect-days': landscapePosters.drawPerfectDaysPoster,
  'paris-texas': landscapePosters.drawParisTexasPoster,
  'portrait-of-a-lady-on-fire': landscapePosters.drawPortraitOfALadyOnFirePoster,
  aftersun: landscapePosters.drawAftersunPoster,
  'days-of-heaven': landscapePosters.drawDaysOfHeavenPoster,
  moonlight: landscapePosters.drawMoonlightPoster,
  'lawrence-of-arabia': landscapePosters.drawLawrenceOfArabiaPoster,
  stalker: landscapePosters.drawStalkerPoster,
};

function createArtworks(
  prefix: string,
  scenes: Record<string, () => Markup>,
  width: number,
  height: number,
): Artwork[] {
  return Object.entries(scenes).map(([id, drawScene]) => ({
    outputPath: `dev/sample/images/${prefix}-${id}.jpg`,
    width,
    height,
    markup: applyFilmFinish(drawScene(), width, height),
  }));
}

export const SAMPLE_ARTWORKS = [
  ...createArtworks('still', STILL_SCENES, 1280, 720),
  ...createArtworks('poster', POSTER_SCENES, 400, 600),
];
