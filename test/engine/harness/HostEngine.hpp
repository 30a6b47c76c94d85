#pragma once
// Drives the engine on the calling thread. Each method does what the library's JavaScript wrapper
// and host object do for the call of the same name.
#include <audioapi/core/AudioParam.h>
#include <audioapi/core/OfflineAudioContext.h>
#include <audioapi/core/destinations/AudioDestinationNode.h>
#include <audioapi/core/effects/GainNode.h>
#include <audioapi/core/sources/AudioBufferSourceNode.h>
#include <audioapi/core/sources/AudioFileSourceNode.h>
#include <audioapi/core/sources/MediaElementAudioSourceNode.h>
#include <audioapi/core/sources/OscillatorNode.h>
#include <audioapi/core/utils/AudioGraphManager.h>
#include <audioapi/events/IAudioEventHandlerRegistry.h>
#include <audioapi/types/NodeOptions.h>

#include <algorithm>
#include <memory>
#include <string>

using namespace audioapi;

// Synthesis subscribes to no engine event.
struct SilentEventRegistry : IAudioEventHandlerRegistry {
  uint64_t registerHandler(AudioEvent, const std::shared_ptr<facebook::jsi::Function> &) override {
    return 0;
  }
  void unregisterHandler(AudioEvent, uint64_t) override {}
  bool dispatchEvent(AudioEvent, uint64_t, AudioEventPayload &&) noexcept override { return true; }
  bool dispatchEventFromAudioThread(AudioEvent, uint64_t, AudioEventPayload &&) noexcept override {
    return true;
  }
};

class HostEngine {
 public:
  const float sampleRate;
  const std::shared_ptr<OfflineAudioContext> context;

  explicit HostEngine(float sampleRate)
      : sampleRate(sampleRate),
        context(std::make_shared<OfflineAudioContext>(
            2, RENDER_QUANTUM_SIZE, sampleRate, std::make_shared<SilentEventRegistry>(),
            RuntimeRegistry{})),
        quantum_(std::make_shared<DSPAudioBuffer>(RENDER_QUANTUM_SIZE, 2, sampleRate)) {
    context->initialize();
  }

  // AudioParam.ts moves every event that is in the past to the current time.
  double clampTime(double time) const { return std::max(time, context->getCurrentTime()); }

  std::shared_ptr<GainNode> createGain(int channelCount, float gain) {
    GainOptions options;
    options.channelCount = channelCount;
    options.channelCountMode = ChannelCountMode::EXPLICIT;
    options.gain = gain;
    auto node = context->createGain(options);
    initializeParam(node->getGainParam());
    return node;
  }

  std::shared_ptr<AudioBufferSourceNode> createBufferSource() {
    auto node = context->createBufferSource(AudioBufferSourceOptions(BaseAudioBufferSourceOptions{}));
    initializeParam(node->getDetuneParam());
    initializeParam(node->getPlaybackRateParam());
    return node;
  }

  void setBuffer(AudioBufferSourceNode &node, const std::shared_ptr<AudioBuffer> &buffer) {
    auto channelCount = buffer->getNumberOfChannels();
    node.setBuffer(
        buffer, std::make_shared<DSPAudioBuffer>(RENDER_QUANTUM_SIZE, channelCount, sampleRate));
  }

  // The unit of the CPU benchmark.
  std::shared_ptr<AudioNode> startOscillator() {
    auto node = context->createOscillator(OscillatorOptions{});
    initializeParam(node->getFrequencyParam());
    initializeParam(node->getDetuneParam());
    node->start(0);
    return node;
  }

  // Does what <Audio loop> and createMediaElementSource do for a backing track.
  std::shared_ptr<AudioNode> startFile(const std::string &path) {
    AudioFileSourceOptions options;
    options.filePath = path;
    options.loop = true;
    auto file = context->createFileSource(options);
    auto node = std::make_shared<MediaElementAudioSourceNode>(
        context, file, MediaElementAudioSourceOptions(static_cast<int>(file->getChannelCount())));
    file->bindMediaElementSource(node->getBindingId());
    context->getGraphManager()->addProcessingNode(node);
    file->start(0);
    return node;
  }

  const DSPAudioBuffer &renderQuantum() {
    context->getDestination()->renderAudio(quantum_, RENDER_QUANTUM_SIZE);
    return *quantum_;
  }

 private:
  const std::shared_ptr<DSPAudioBuffer> quantum_;

  // The constructor in AudioParam.ts enqueues one event.
  void initializeParam(const std::shared_ptr<AudioParam> &param) {
    param->setValueAtTime(param->getValue(), context->getCurrentTime());
  }
};
