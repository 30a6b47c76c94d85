// Usage: replay <sample rate>
// Executes the commands on stdin (see createReplayScript.ts). Writes interleaved stereo float32 to
// stdout, and one line of JSON per `probe` or `measure` command to stderr.
#include <audioapi/core/utils/AudioDecoding.h>
#include <sys/resource.h>

#include <chrono>
#include <cstdio>
#include <ctime>
#include <fstream>
#include <iomanip>
#include <iostream>
#include <map>
#include <stdexcept>
#include <thread>

#include "HostEngine.hpp"

double readNumber() {
  double value;
  if (!(std::cin >> value)) throw std::runtime_error("Expected a number on stdin");
  return value;
}

std::string readPath() {
  std::string path;
  std::cin >> std::quoted(path);
  return path;
}

// Binary float32 values follow one separator character.
void readSamples(float *samples, size_t count) {
  std::cin.ignore(1).read(reinterpret_cast<char *>(samples), count * sizeof(float));
}

long getPeakMemoryBytes() {
#ifdef __APPLE__
  rusage usage{};
  getrusage(RUSAGE_SELF, &usage);
  return usage.ru_maxrss;
#else
  // On Linux, ru_maxrss includes the parent process from before exec.
  std::ifstream status("/proc/self/status");
  for (std::string word; status >> word && word != "VmHWM:";) continue;
  long kilobytes = 0;
  status >> kilobytes;
  return kilobytes * 1024;
#endif
}

void printUsage() {
  std::fprintf(stderr, "{\"cpuMs\":%f,\"peakMemoryBytes\":%ld}\n",
               1000.0 * std::clock() / CLOCKS_PER_SEC, getPeakMemoryBytes());
}

void printDuration(const std::string &path) {
  auto result = audiodecoding::probeDurationWithFilePath(path);
  auto duration = result.is_ok() ? std::to_string(result.unwrap()) : "null";
  std::fprintf(stderr, "{\"durationSec\":%s}\n", duration.c_str());
}

class Replayer {
 public:
  explicit Replayer(float sampleRate) : engine_(sampleRate) {
    nodes_[0] = engine_.context->getDestination();
  }

  void executeCommand(const std::string &name) {
    if (name == "render") renderUntil(readNumber());
    else if (name == "setWriting") isWriting_ = readNumber();
    else if (name == "measure") printUsage();
    else if (name == "probe") printDuration(readPath());
    else executeNodeCommand(name, readNumber());
  }

 private:
  HostEngine engine_;
  std::map<int, std::shared_ptr<AudioNode>> nodes_;
  bool isWriting_ = true;
  // A file is decoded on another thread, which only has to keep up with real time.
  bool isRealTime_ = false;

  void renderUntil(size_t endFrame) {
    while (engine_.context->getCurrentSampleFrame() + RENDER_QUANTUM_SIZE <= endFrame) {
      const auto &quantum = engine_.renderQuantum();
      if (isRealTime_) {
        std::this_thread::sleep_for(
            std::chrono::duration<double>(RENDER_QUANTUM_SIZE / engine_.sampleRate));
      }
      if (!isWriting_) continue;
      float frames[2 * RENDER_QUANTUM_SIZE];
      quantum.interleaveTo(frames, RENDER_QUANTUM_SIZE);
      std::fwrite(frames, sizeof(frames), 1, stdout);
    }
  }

  void executeNodeCommand(const std::string &name, int id) {
    if (name == "createGain") {
      int channelCount = readNumber();
      nodes_[id] = engine_.createGain(channelCount, readNumber());
    } else if (name == "createSource") {
      nodes_[id] = engine_.createBufferSource();
    } else if (name == "startOscillator") {
      nodes_[id] = engine_.startOscillator();
    } else if (name == "startFile") {
      nodes_[id] = engine_.startFile(readPath());
      isRealTime_ = true;
    } else if (name == "connect") {
      nodes_.at(id)->connect(nodes_.at(readNumber()));
    } else if (name == "disconnect") {
      nodes_.at(id)->disconnect();
    } else if (auto gain = std::dynamic_pointer_cast<GainNode>(nodes_.at(id))) {
      executeParamCommand(name, *gain->getGainParam());
    } else {
      executeSourceCommand(name, dynamic_cast<AudioBufferSourceNode &>(*nodes_.at(id)));
    }
  }

  void executeSourceCommand(const std::string &name, AudioBufferSourceNode &source) {
    double value = readNumber();
    if (name == "setLoop") source.setLoop(value);
    else if (name == "setLoopEnd") source.setLoopEnd(value);
    else if (name == "start") source.start(value, readNumber(), -1);
    else if (name == "stop") source.stop(value);
    else if (name == "setBuffer") engine_.setBuffer(source, readBuffer(value));
    else throw std::runtime_error("Unknown source command: " + name);
  }

  void executeParamCommand(const std::string &name, AudioParam &param) {
    double time = engine_.clampTime(readNumber());
    if (name == "cancel") return param.cancelScheduledValues(time);
    double value = readNumber();
    if (name == "setValue") param.setValueAtTime(value, time);
    else if (name == "linearRamp") param.linearRampToValueAtTime(value, time);
    else if (name == "setTarget") param.setTargetAtTime(value, time, readNumber());
    else if (name == "setCurve") {
      auto curve = std::make_shared<AudioArray>(static_cast<size_t>(readNumber()));
      readSamples(curve->begin(), curve->getSize());
      param.setValueCurveAtTime(curve, curve->getSize(), time, value);
    } else throw std::runtime_error("Unknown param command: " + name);
  }

  std::shared_ptr<AudioBuffer> readBuffer(int channelCount) {
    size_t frameCount = readNumber();
    auto buffer = std::make_shared<AudioBuffer>(frameCount, channelCount, engine_.sampleRate);
    for (int index = 0; index < channelCount; index++) {
      readSamples(buffer->getChannel(index)->begin(), frameCount);
    }
    return buffer;
  }
};

int main(int, char **arguments) {
  std::ios::sync_with_stdio(false);
  static char outputBuffer[1 << 16];
  std::setvbuf(stdout, outputBuffer, _IOFBF, sizeof(outputBuffer));
  Replayer replayer(std::stof(arguments[1]));
  for (std::string name; std::cin >> name;) replayer.executeCommand(name);
}
