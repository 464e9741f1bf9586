package lab

import app.offhook.telephony.engine.EngineHost
import org.linphone.core.Call
import org.linphone.core.Core
import org.linphone.core.CoreListenerStub
import org.linphone.core.StreamType

// Debian 12 has liblinphone 5.1. These make up for two things that the phone's version does itself.

/**
 * The phone's liblinphone sends INFO digits only where RFC 4733 was not negotiated. Version 5.1
 * sends both, so this chooses for it. In the lab, only an offer without those events has no `fmtp`.
 */
class DigitFallback(private val enabledByEngine: Boolean) : CoreListenerStub() {
    override fun onCallStateChanged(core: Core, call: Call, state: Call.State?, message: String) {
        if (state != Call.State.StreamsRunning) return
        val formats = call.remoteParams?.getCustomSdpMediaAttribute(StreamType.Audio, "fmtp")
        core.useInfoForDtmf = enabledByEngine && formats == null
    }
}

private const val ACK_WAIT_MS = 500L

/**
 * A ringing call that is offered again starts its audio early. Version 5.1 then answers with a new
 * key but goes on sending with the old one. A hold, which the engine undoes, restarts the audio.
 */
class KeyRepair(private val host: EngineHost) : CoreListenerStub() {
    private var offeredAgain: Call? = null

    override fun onNetworkReachable(core: Core, reachable: Boolean) {
        offeredAgain = core.calls.find { it.state == Call.State.IncomingReceived }
    }

    override fun onCallStateChanged(core: Core, call: Call, state: Call.State?, message: String) {
        if (state == Call.State.Connected && call === offeredAgain) host.post({ call.pause() }, ACK_WAIT_MS)
    }
}
