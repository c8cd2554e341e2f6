import type { Artwork } from './artwork';
import { applyFilmFinish } from './atmosphere';
import { drawAftersunPoster } from './posters/aftersun';
import { drawAmeliePoster } from './posters/amelie';
import { drawBladeRunnerPoster } from './posters/blade-runner';
import { drawChungkingExpressPoster } from './posters/chungking-express';
import { drawDaysOfHeavenPoster } from './posters/days-of-heaven';
import { drawInTheMoodForLovePoster } from './posters/in-the-mood-for-love';
import { drawLawrenceOfArabiaPoster } from './posters/lawrence-of-arabia';
import { drawMoonlightPoster } from './posters/moonlight';
import { drawParasitePoster } from './posters/parasite';
import { drawParisTexasPoster } from './posters/paris-texas';
import { drawPastLivesPoster } from './posters/past-lives';
import { drawPerfectDaysPoster } from './posters/perfect-days';
import { drawPortraitOfALadyOnFirePoster } from './posters/portrait-of-a-lady-on-fire';
import { drawStalkerPoster } from './posters/stalker';
import { drawTheRedShoesPoster } from './posters/the-red-shoes';
import { drawTheThirdManPoster } from './posters/the-third-man';
import type { Markup } from './shapes';
import { drawBeachBonfire } from './stills/beach-bonfire';
import { drawBlueShore } from './stills/blue-shore';
import { drawBrickTunnel } from './stills/brick-tunnel';
import { drawCanopyLight } from './stills/canopy-light';
import { drawDesertRidge } from './stills/desert-ridge';
import { drawGreenForecourt } from './stills/green-forecourt';
import { drawHarbourFog } from './stills/harbour-fog';
import { drawHilltopBanner } from './stills/hilltop-banner';
import { drawHotelFacade } from './stills/hotel-facade';
import { drawLanternOrchard } from './stills/lantern-orchard';
import { drawMoonlitForest } from './stills/moonlit-forest';
import { drawNeonAlley } from './stills/neon-alley';
import { drawNightMarket } from './stills/night-market';
import { drawOrangeHaze } from './stills/orange-haze';
import { drawPorchFrame } from './stills/porch-frame';
import { drawRedCorridor } from './stills/red-corridor';
import { drawSpiralStairwell } from './stills/spiral-stairwell';
import { drawVenetianBlinds } from './stills/venetian-blinds';
import { drawWaterTrain } from './stills/water-train';
import { drawWheatField } from './stills/wheat-field';

/** By the id of the sample material. */
const STILL_SCENES = {
  'harbour-fog': drawHarbourFog,
  'water-train': drawWaterTrain,
  'blue-shore': drawBlueShore,
  'beach-bonfire': drawBeachBonfire,
  'red-corridor': drawRedCorridor,
  'venetian-blinds': drawVenetianBlinds,
  'spiral-stairwell': drawSpiralStairwell,
  'brick-tunnel': drawBrickTunnel,
  'porch-frame': drawPorchFrame,
  'desert-ridge': drawDesertRidge,
  'wheat-field': drawWheatField,
  'hilltop-banner': drawHilltopBanner,
  'moonlit-forest': drawMoonlitForest,
  'canopy-light': drawCanopyLight,
  'lantern-orchard': drawLanternOrchard,
  'neon-alley': drawNeonAlley,
  'night-market': drawNightMarket,
  'green-forecourt': drawGreenForecourt,
  'hotel-facade': drawHotelFacade,
  'orange-haze': drawOrangeHaze,
};

/** By the id of the sample film. */
const POSTER_SCENES = {
  'in-the-mood-for-love': drawInTheMoodForLovePoster,
  'chungking-express': drawChungkingExpressPoster,
  'the-third-man': drawTheThirdManPoster,
  amelie: drawAmeliePoster,
  'blade-runner': drawBladeRunnerPoster,
  parasite: drawParasitePoster,
  'past-lives': drawPastLivesPoster,
  'the-red-shoes': drawTheRedShoesPoster,
  'perfect-days': drawPerfectDaysPoster,
  'paris-texas': drawParisTexasPoster,
  'portrait-of-a-lady-on-fire': drawPortraitOfALadyOnFirePoster,
  aftersun: drawAftersunPoster,
  'days-of-heaven': drawDaysOfHeavenPoster,
  moonlight: drawMoonlightPoster,
  'lawrence-of-arabia': drawLawrenceOfArabiaPoster,
  stalker: drawStalkerPoster,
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
