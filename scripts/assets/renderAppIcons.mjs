import { drawAppIcon, drawMarkDrawable, VIEWPORT_SIZES } from './appIconArtwork.mjs'
import { writeAsset, writeOpaquePng, writePng } from './writeAssets.mjs'

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res'
const IOS_CATALOG_DIRECTORY = 'ios/Widepath/Images.xcassets'

const ROUNDED_ICON = drawAppIcon(0.225)

// 96 points on a 3x screen.
const LARGE_ICON_SIZE_PX = 288

// Android 7 has no adaptive icons.
const LEGACY_ICON_SIZES_PX = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 }

const ANDROID_DRAWABLES = {
  ic_launcher_foreground: { sizeDp: 108, viewportSize: VIEWPORT_SIZES.adaptive, isMonochrome: false },
  ic_launcher_monochrome: { sizeDp: 108, viewportSize: VIEWPORT_SIZES.adaptive, isMonochrome: true },
  ic_notification: { sizeDp: 24, viewportSize: VIEWPORT_SIZES.notification, isMonochrome: true }
}

async function renderAndroidIcons() {
  for (const [name, options] of Object.entries(ANDROID_DRAWABLES)) {
    await writeAsset(`${ANDROID_RESOURCE_DIRECTORY}/drawable/${name}.xml`, drawMarkDrawable(options))
  }
  for (const [density, sizePx] of Object.entries(LEGACY_ICON_SIZES_PX)) {
    await writePng(`${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`, ROUNDED_ICON, sizePx)
  }
}

async function renderIosIcons() {
  // App Store Connect rejects an icon with an alpha channel.
  await writeOpaquePng(`${IOS_CATALOG_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, drawAppIcon(0), 1024)
  await writePng(`${IOS_CATALOG_DIRECTORY}/LaunchIcon.imageset/LaunchIcon.png`, ROUNDED_ICON, LARGE_ICON_SIZE_PX)
}

export async function renderAppIcons() {
  await renderAndroidIcons()
  await renderIosIcons()
  await writePng('assets/images/appIcon.png', ROUNDED_ICON, LARGE_ICON_SIZE_PX)
}
