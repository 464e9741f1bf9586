package lab

import app.offhook.telephony.engine.EngineHost
import org.linphone.core.Call
import org.linphone.core.Core
import org.linphone.core.CoreListenerStub
import java.io.File
import java.util.concurrent.Executors
import java.util.concurrent.Future
import java.util.concurrent.TimeUnit

/** Gives the engine a thread, and sound files in place of a microphone and a speaker. */
class LinuxHost(override val journalFile: File, private val microphone: String, private val speaker: String) :
    EngineHost {
    private val thread = Executors.newSingleThreadScheduledExecutor()
    private val delayed = HashMap<Runnable, Future<*>>()

    // Held, because the library keeps only weak references to them.
    private lateinit var listeners: List<CoreListenerStub>

    override val context: Any? = null

    override fun elapsedMs(): Long = TimeUnit.NANOSECONDS.toMillis(System.nanoTime())

    override fun post(task: Runnable, delayMs: Long) {
        val future = thread.schedule({ runCatching(task::run).onFailure(::crash) }, delayMs, TimeUnit.MILLISECONDS)
        if (delayMs > 0) delayed[task] = future
    }

    override fun cancel(task: Runnable) {
        delayed.remove(task)?.cancel(false)
    }

    override fun prepare(core: Core) {
        core.useFiles = true
        core.playFile = null
        core.recordFile = speaker
        listeners = listOf(Microphone(microphone), DigitFallback(core.useInfoForDtmf), KeyRepair(this))
        listeners.forEach(core::addListener)
    }
}

/** Only a file that is set on a running stream takes the microphone's place. An earlier one bypasses mute. */
private class Microphone(private val file: String) : CoreListenerStub() {
    override fun onCallStateChanged(core: Core, call: Call, state: Call.State?, message: String) {
        if (state != Call.State.StreamsRunning) return
        core.playFile = file
        core.playFile = null
    }
}

/** An exception on the engine's thread ends the app on a phone, so it ends the host too. */
private fun crash(error: Throwable) {
    error.printStackTrace()
    Runtime.getRuntime().halt(1)
}
