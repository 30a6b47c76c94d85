import { createLicenseText } from './createLicenseText';
import type { Notice } from './Notice';

/** Apache-2.0, BSL-1.0 and MIT-0 need no copyright line in a binary distribution. */
type EmbeddedLibrary = [name: string, version: string | null, spdxId: string, attribution?: string];

const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const GOOGLE = 'Copyright (c) Google Inc.';
const XIPH = 'Copyright (c) Xiph.Org Foundation and contributors';
const FFMPEG =
  'Copyright (c) the FFmpeg developers. This app links FFmpeg dynamically. ' +
  'Source code: https://ffmpeg.org. ' +
  'Build scripts: https://github.com/software-mansion-labs/rn-audio-libs.';

/** The package's common/cpp/audioapi/{libs,dsp,external} and android/build.gradle. */
const IN_AUDIO_API: EmbeddedLibrary[] = [
  ['FFmpeg', '8.0.1', 'LGPL-2.1-or-later', FFMPEG],
  ['OpenSSL', null, 'Apache-2.0'],
  ['miniaudio', '0.11.21', 'MIT-0', 'Copyright 2023 David Reid'],
  ['Oboe', '1.9.3', 'Apache-2.0'],
  ['Ogg', null, 'BSD-3-Clause', XIPH],
  ['Vorbis', null, 'BSD-3-Clause', XIPH],
  ['Opus', null, 'BSD-3-Clause', `${XIPH}, Skype Limited`],
  ['opusfile', null, 'BSD-3-Clause', XIPH],
  ['PFFFT', null, 'NCL', 'Copyright (c) 2013 Julien Pommier, 2020 Dario Mambro, Hayati Ayguen'],
  [
    'r8brain-free-src',
    '7.1',
    'MIT',
    'Copyright (c) 2013-2025 Aleksey Vaneev. FFT functions: Copyright (c) 1996-2001 Takuya Ooura',
  ],
  ['concurrentqueue', null, 'BSD-2-Clause', 'Copyright (c) 2013-2020 Cameron Desrochers'],
  ['cpp-base64', '2.rc.09', 'Zlib', 'Copyright (c) 2004-2022 René Nyffenegger'],
  [
    'WebKit and Chromium audio code',
    null,
    'BSD-3-Clause',
    `${GOOGLE}, Apple Inc., The Chromium Authors`,
  ],
];

/** The package's gradle/libs.versions.toml and third-party-podspecs. */
const IN_REACT_NATIVE: EmbeddedLibrary[] = [
  ['Hermes', null, 'MIT', META],
  ['Yoga', null, 'MIT', META],
  ['Fresco', null, 'MIT', META],
  ['SocketRocket', null, 'BSD-3-Clause', META],
  ['Folly', null, 'Apache-2.0'],
  ['fbjni', null, 'Apache-2.0'],
  ['SoLoader', null, 'Apache-2.0'],
  ['OkHttp and Okio', null, 'Apache-2.0'],
  ['Boost', null, 'BSL-1.0'],
  ['double-conversion', null, 'BSD-3-Clause', 'Copyright (c) the V8 project authors'],
  ['fast_float', null, 'Apache-2.0'],
  ['fmt', null, 'MIT', 'Copyright (c) Victor Zverovich and {fmt} contributors'],
  ['glog', null, 'BSD-3-Clause', GOOGLE],
  ['libwebp', null, 'BSD-3-Clause', GOOGLE],
  [
    'libjpeg-turbo',
    null,
    'IJG',
    'This software is based in part on the work of the Independent JPEG Group.',
  ],
];

/** The Gradle files, podspecs and vendored sources of Expo, expo-iap and WatermelonDB. */
const IN_OTHER_PACKAGES: EmbeddedLibrary[] = [
  ['AndroidX and Material Components', null, 'Apache-2.0'],
  ['Kotlin and kotlinx', null, 'Apache-2.0'],
  ['Apache Commons Codec and IO', null, 'Apache-2.0'],
  ['Gson', null, 'Apache-2.0'],
  ['Google datatransport', null, 'Apache-2.0'],
  ['Brotli', null, 'MIT', 'Copyright (c) the Brotli Authors'],
  ['Zstandard', null, 'BSD-3-Clause', META],
  ['OpenIAP', null, 'MIT', 'Copyright (c) 2025 hyochan'],
  ['FMDB', null, 'MIT', 'Copyright (c) 2008-2014 Flying Meat Inc.'],
  ['React Navigation', null, 'MIT', 'Copyright (c) 2017 React Navigation Contributors'],
];

/** Lists the code that npm packages vendor or that the native build downloads. */
export function listEmbeddedNotices(): Notice[] {
  return [...IN_AUDIO_API, ...IN_REACT_NATIVE, ...IN_OTHER_PACKAGES].map(
    ([name, version, license, attribution]) => ({
      name,
      version,
      license,
      text: createLicenseText(license, attribution),
    }),
  );
}
