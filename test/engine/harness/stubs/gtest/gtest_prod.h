#pragma once
// The engine includes this GoogleTest header when RN_AUDIO_API_TEST is set.
#define FRIEND_TEST(suite, test)
