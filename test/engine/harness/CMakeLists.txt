# Builds the C++ engine of react-native-audio-api for the host, without a mobile SDK.
cmake_minimum_required(VERSION 3.16)
project(engine_harness C CXX)
set(CMAKE_CXX_STANDARD 20)

get_filename_component(MODULES_DIR ${CMAKE_SOURCE_DIR}/../../../node_modules ABSOLUTE)
set(ENGINE_DIR ${MODULES_DIR}/react-native-audio-api/common/cpp)
set(REACT_COMMON_DIR ${MODULES_DIR}/react-native/ReactCommon)

# Excluded: whatever needs a JavaScript runtime, an audio device or FFmpeg.
file(GLOB_RECURSE ENGINE_SOURCES CONFIGURE_DEPENDS ${ENGINE_DIR}/audioapi/*.cpp)
list(FILTER ENGINE_SOURCES EXCLUDE REGEX "/audioapi/(HostObjects|jsi|core/inputs|libs/ffmpeg)/")
list(FILTER ENGINE_SOURCES EXCLUDE REGEX "/(AudioContext|Worklet[A-Za-z]*Node)\\.cpp$")
list(FILTER ENGINE_SOURCES EXCLUDE REGEX
  "(FileWriter|Concatenator|RecorderCallback|FileProperties|EventHandlerRegistry)\\.cpp$")

add_library(engine STATIC
  ${ENGINE_SOURCES}
  ${ENGINE_DIR}/audioapi/libs/pffft/pffft.c
  ${ENGINE_DIR}/audioapi/dsp/r8brain/fft/pffft_double.c
  ${REACT_COMMON_DIR}/jsi/jsi/jsi.cpp)
target_include_directories(engine PUBLIC
  stubs ${ENGINE_DIR} ${REACT_COMMON_DIR} ${REACT_COMMON_DIR}/jsi ${REACT_COMMON_DIR}/callinvoker)
target_compile_definitions(engine PUBLIC
  RN_AUDIO_API_TEST=1 RN_AUDIO_API_FFMPEG_DISABLED=1 RN_AUDIO_API_STATIC_EXTERNAL_LIBS_DISABLED=1
  MA_NO_LIBOPUS=1 MA_NO_LIBVORBIS=1)
target_compile_options(engine PUBLIC -O2 -w)

# The engine's Android build selects its vector code in the same way.
if(CMAKE_SYSTEM_PROCESSOR MATCHES "x86_64")
  target_compile_definitions(engine PUBLIC HAVE_X86_SSE2=1)
else()
  target_compile_definitions(engine PUBLIC HAVE_ARM_NEON_INTRINSICS=1)
endif()

# This file uses uintptr_t, which only the mobile toolchains declare without <cstdint>.
set_source_files_properties(${ENGINE_DIR}/audioapi/dsp/VectorMath.cpp
  PROPERTIES COMPILE_OPTIONS "-include;cstdint")

find_package(Threads REQUIRED)
add_executable(replay replay.cpp)
target_link_libraries(replay engine Threads::Threads ${CMAKE_DL_LIBS})
