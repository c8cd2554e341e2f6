import posterAftersun from './images/poster-aftersun.jpg';
import posterAmelie from './images/poster-amelie.jpg';
import posterBladeRunner from './images/poster-blade-runner.jpg';
import posterChungkingExpress from './images/poster-chungking-express.jpg';
import posterDaysOfHeaven from './images/poster-days-of-heaven.jpg';
import posterInTheMoodForLove from './images/poster-in-the-mood-for-love.jpg';
import posterLawrenceOfArabia from './images/poster-lawrence-of-arabia.jpg';
import posterMoonlight from './images/poster-moonlight.jpg';
import posterParasite from './images/poster-parasite.jpg';
import posterParisTexas from './images/poster-paris-texas.jpg';
import posterPastLives from './images/poster-past-lives.jpg';
import posterPerfectDays from './images/poster-perfect-days.jpg';
import posterPortraitOfALadyOnFire from './images/poster-portrait-of-a-lady-on-fire.jpg';
import posterStalker from './images/poster-stalker.jpg';
import posterTheRedShoes from './images/poster-the-red-shoes.jpg';
import posterTheThirdMan from './images/poster-the-third-man.jpg';
import stillBeachBonfire from './images/still-beach-bonfire.jpg';
import stillBlueShore from './images/still-blue-shore.jpg';
import stillBrickTunnel from './images/still-brick-tunnel.jpg';
import stillCanopyLight from './images/still-canopy-light.jpg';
import stillDesertRidge from './images/still-desert-ridge.jpg';
import stillGreenForecourt from './images/still-green-forecourt.jpg';
import stillHarbourFog from './images/still-harbour-fog.jpg';
import stillHilltopBanner from './images/still-hilltop-banner.jpg';
import stillHotelFacade from './images/still-hotel-facade.jpg';
import stillLanternOrchard from './images/still-lantern-orchard.jpg';
import stillMoonlitForest from './images/still-moonlit-forest.jpg';
import stillNeonAlley from './images/still-neon-alley.jpg';
import stillNightMarket from './images/still-night-market.jpg';
import stillOrangeHaze from './images/still-orange-haze.jpg';
import stillPorchFrame from './images/still-porch-frame.jpg';
import stillRedCorridor from './images/still-red-corridor.jpg';
import stillSpiralStairwell from './images/still-spiral-stairwell.jpg';
import stillVenetianBlinds from './images/still-venetian-blinds.jpg';
import stillWaterTrain from './images/still-water-train.jpg';
import stillWheatField from './images/still-wheat-field.jpg';

/** Maps each `posterUri` and `imageUri` of the sample records to its Metro asset module. */
export const SAMPLE_IMAGES: Record<string, number> = {
  'poster-aftersun.jpg': posterAftersun,
  'poster-amelie.jpg': posterAmelie,
  'poster-blade-runner.jpg': posterBladeRunner,
  'poster-chungking-express.jpg': posterChungkingExpress,
  'poster-days-of-heaven.jpg': posterDaysOfHeaven,
  'poster-in-the-mood-for-love.jpg': posterInTheMoodForLove,
  'poster-lawrence-of-arabia.jpg': posterLawrenceOfArabia,
  'poster-moonlight.jpg': posterMoonlight,
  'poster-parasite.jpg': posterParasite,
  'poster-paris-texas.jpg': posterParisTexas,
  'poster-past-lives.jpg': posterPastLives,
  'poster-perfect-days.jpg': posterPerfectDays,
  'poster-portrait-of-a-lady-on-fire.jpg': posterPortraitOfALadyOnFire,
  'poster-stalker.jpg': posterStalker,
  'poster-the-red-shoes.jpg': posterTheRedShoes,
  'poster-the-third-man.jpg': posterTheThirdMan,
  'still-beach-bonfire.jpg': stillBeachBonfire,
  'still-blue-shore.jpg': stillBlueShore,
  'still-brick-tunnel.jpg': stillBrickTunnel,
  'still-canopy-light.jpg': stillCanopyLight,
  'still-desert-ridge.jpg': stillDesertRidge,
  'still-green-forecourt.jpg': stillGreenForecourt,
  'still-harbour-fog.jpg': stillHarbourFog,
  'still-hilltop-banner.jpg': stillHilltopBanner,
  'still-hotel-facade.jpg': stillHotelFacade,
  'still-lantern-orchard.jpg': stillLanternOrchard,
  'still-moonlit-forest.jpg': stillMoonlitForest,
  'still-neon-alley.jpg': stillNeonAlley,
  'still-night-market.jpg': stillNightMarket,
  'still-orange-haze.jpg': stillOrangeHaze,
  'still-porch-frame.jpg': stillPorchFrame,
  'still-red-corridor.jpg': stillRedCorridor,
  'still-spiral-stairwell.jpg': stillSpiralStairwell,
  'still-venetian-blinds.jpg': stillVenetianBlinds,
  'still-water-train.jpg': stillWaterTrain,
  'still-wheat-field.jpg': stillWheatField,
};
